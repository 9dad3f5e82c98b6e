import { MAX_LOGO_BYTES } from '@/domain/limits';
import { counterSchema, logoSchema, typedRecordSchema } from '@/domain/schemas/records';
import { PROFILE_ID, TIMER_ID } from '@/types/records';
import { RECORD_TYPES, type RecordsByType } from '@/types/sync-record';

const id = '3f2b8c1e-5d4a-4b6f-9a7c-0e1d2c3b4a59';
const date = '2027-03-11';
const updatedAt = '2027-03-11T09:00:00.000Z';
const hash = 'a'.repeat(64);
const deletable = { id, updatedAt, deleted: false };
const party = { street: '', postcode: '', city: '', country: 'NL', email: '', kvk: '', vatId: '' };
const profileSnapshot = {
  ...party,
  tradeName: ' Café 🌷 ',
  iban: '',
  vatStatus: 'standard',
} as const;
const clientSnapshot = { ...party, name: 'De Linde', contact: '' };
const pricing = { unit: 'hour', priceCents: 8000, vatRate: 21 } as const;
const shift = {
  date,
  start: '22:00',
  end: '02:30',
  breakMinutes: 30,
  quantityHundredths: 400,
  description: '',
};
const invoiceFields = {
  clientId: id,
  sequence: 7,
  invoiceDate: date,
  dueDate: date,
  reference: '',
  note: '',
  zeroRateReason: null,
};

const records: RecordsByType = {
  profile: {
    id: PROFILE_ID,
    updatedAt,
    ...profileSnapshot,
    defaultRateCents: null,
    logoHash: hash,
  },
  client: {
    ...deletable,
    ...clientSnapshot,
    paymentTermDays: 0,
    defaultReference: '',
    defaultTemplateId: null,
    lineGrouping: 'grouped',
    isVatExempt: false,
    archived: true,
  },
  template: { ...deletable, ...pricing, clientId: id, name: 'Nachtdienst' },
  entry: {
    ...deletable,
    ...pricing,
    ...shift,
    clientId: id,
    templateId: id,
    category: null,
    mode: 'range',
  },
  timer: { id: TIMER_ID, updatedAt, startedAt: null, clientId: null },
  concept: {
    ...deletable,
    ...invoiceFields,
    reverseChargeRate: 21,
    entries: [{ entryId: id, vatRate: null }],
    manualLines: [
      { ...pricing, id, date, title: 'Korting', quantityHundredths: 100, priceCents: -2500 },
    ],
  },
  invoice: {
    id,
    updatedAt,
    ...invoiceFields,
    year: 2027,
    number: '2027-0007',
    previousNumber: null,
    creditOfId: null,
    creditOfNumber: null,
    creditOfDate: null,
    profileSnapshot,
    clientSnapshot,
    reverseChargeRate: null,
    lineGrouping: 'perEntry',
    lines: [
      {
        ...pricing,
        date,
        endDate: date,
        title: 'Nachtdienst',
        description: '',
        quantityHundredths: 400,
        lineExclCents: 32_000,
        entries: [{ ...shift, entryId: id }],
      },
    ],
    logoHash: null,
    vatGroups: [{ vatRate: 21, baseCents: 32_000, vatCents: 6720 }],
    totalExclCents: 32_000,
    totalVatCents: 6720,
    totalCents: 38_720,
    paidOn: date,
    paidChangedAt: updatedAt,
    remindedAt: null,
    areEntriesUnlinked: false,
    sourceConceptId: null,
    sentAt: updatedAt,
    renumberedAt: null,
    html: '<p>Factuur</p>\n',
  },
};

describe('typedRecordSchema', () => {
  test.each(RECORD_TYPES)('returns a valid %s unchanged', (type) => {
    const typedRecord = { type, record: records[type] };

    expect(typedRecordSchema.parse(typedRecord)).toEqual(typedRecord);
  });

  test.each([
    ['a credit note', -400],
    ['a grouped line', 5_000_000],
  ])('accepts the quantity of %s', (_, quantityHundredths) => {
    const record = {
      ...records.invoice,
      lines: [{ ...records.invoice.lines[0], quantityHundredths }],
    };

    expect(typedRecordSchema.safeParse({ type: 'invoice', record }).success).toBe(true);
  });

  test.each([
    ['profile', 'id', id],
    ['profile', 'logoHash', '../logo'],
    ['client', 'name', undefined],
    ['client', 'name', 'a\u0000'],
    ['client', 'name', 'a\uD83D'],
    ['template', 'priceCents', 0.5],
    ['template', 'vatRate', 6],
    ['entry', 'date', '2027-02-30'],
    ['entry', 'start', '24:00'],
    ['entry', 'updatedAt', '2027-03-11T09:00:00Z'],
    ['invoice', 'sequence', 0],
  ] as const)('refuses a %s whose %s is %j', (type, fieldName, value) => {
    const result = typedRecordSchema.safeParse({
      type,
      record: { ...records[type], [fieldName]: value },
    });

    expect(result.error?.issues.map(({ path }) => path)).toEqual([['record', fieldName]]);
  });
});

test.each([
  [31, true],
  [-1, false],
])('counterSchema: the validity of sequence %d is %s', (lastSequence, expected) => {
  expect(counterSchema.safeParse({ year: 2027, lastSequence }).success).toBe(expected);
});

describe('logoSchema', () => {
  const logo = { hash, mimeType: 'image/png' };

  test.each([
    [MAX_LOGO_BYTES, true],
    [MAX_LOGO_BYTES + 3, false],
  ])('the validity of %d bytes is %s', (byteCount, expected) => {
    const base64 = Buffer.alloc(byteCount).toString('base64');

    expect(logoSchema.safeParse({ ...logo, base64 }).success).toBe(expected);
  });

  test('refuses text that is not base64', () => {
    expect(logoSchema.safeParse({ ...logo, base64: '"><p>' }).success).toBe(false);
  });

  test.each(['', '=AAA', 'AA=A', 'A==='])('refuses empty or wrongly padded %j', (base64) => {
    expect(logoSchema.safeParse({ ...logo, base64 }).success).toBe(false);
  });
});
