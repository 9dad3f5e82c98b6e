export const profile = {
  title: 'Bedrijfsgegevens',
  saved: 'Bedrijfsgegevens opgeslagen',
  sections: { business: 'Je bedrijf', registration: 'KvK en btw', payment: 'Betaling' },
  fields: {
    tradeName: 'Handelsnaam',
    email: 'E-mail (optioneel)',
    kvk: 'KvK-nummer',
    vatId: 'Btw-id',
    vatIdHint: 'Begint met NL. Dit is niet je omzetbelastingnummer.',
    vatIdExemptHint: 'Niet nodig als je bent vrijgesteld van btw.',
    iban: 'IBAN',
    ibanHint: 'Hierop betalen je klanten.',
    defaultRate: 'Standaarduurtarief',
    defaultRateHint: 'Hiermee begint elke nieuwe klant. Je kunt het per klant aanpassen.',
    vatStatus: 'Btw-status',
  },
  vatStatuses: {
    standard: { title: 'Ik reken btw', description: 'Je zet 21% of 9% btw op je facturen.' },
    smallBusiness: {
      title: 'Kleineondernemersregeling (KOR)',
      description: 'Je bent aangemeld voor de KOR en rekent geen btw, tot € 20.000 omzet per jaar.',
    },
    exempt: {
      title: 'Vrijgesteld van btw',
      description: 'Al je werk is vrijgesteld, zoals veel zorg en onderwijs.',
    },
  },
  missing: {
    title: 'Nog nodig voor je factuur',
    fieldError: 'Nodig voor je factuur.',
    complete: 'Alles voor je factuur is ingevuld.',
    names: {
      tradeName: 'handelsnaam',
      name: 'naam',
      street: 'straat en huisnummer',
      postcode: 'postcode',
      city: 'plaats',
      kvk: 'KvK-nummer',
      vatId: 'btw-id',
      iban: 'IBAN',
    },
    message: 'Vul in: {{fields}}.',
  },
  rerate: {
    toZero: {
      title: 'Btw op 0% zetten?',
      message:
        'Dit staat nog op 9% of 21%: {{records}}. Op nieuwe facturen komt hoe dan ook geen btw. Verstuurde facturen blijven zoals ze zijn.',
      confirm: 'Zet op 0%',
    },
    toStandard: {
      title: 'Btw op 21% zetten?',
      message:
        'Dit staat nog op 0%: {{records}}. Bedrijven in het buitenland en vrijgestelde klanten houden 0%. Verstuurde facturen blijven zoals ze zijn.',
      confirm: 'Zet op 21%',
    },
    keep: 'Laat zo staan',
    templates_one: '1 sjabloon',
    templates_other: '{{count}} sjablonen',
    entries_one: '1 open urenregel',
    entries_other: '{{count}} open urenregels',
    concepts_one: '1 concept',
    concepts_other: '{{count}} concepten',
  },
  onboarding: {
    title: 'Welkom bij Notuur',
    tagline: 'Van uren naar factuur in drie tikken.',
    features: {
      hours: { title: 'Schrijf je uren', description: 'Ook nachtdiensten en kilometers.' },
      invoices: {
        title: 'Stuur een factuur die klopt',
        description: 'Met nummer, btw en QR-code.',
      },
      privacy: { title: 'Alles blijft van jou', description: 'Werkt offline en zonder account.' },
    },
    start: 'Aan de slag',
    skip: 'Overslaan',
    skipAll: 'Alle stappen overslaan',
    existingUser: 'Ik gebruik Notuur al',
    existingUserTitle: 'Haal je gegevens terug',
    restore: {
      title: 'Back-up terugzetten',
      description: 'Kies het bestand van je vorige apparaat.',
    },
    signIn: { title: 'Inloggen', description: 'Als je met Pro synchroniseert.' },
    progress: 'Stap {{step}} van {{stepCount}}',
    next: 'Volgende',
    finish: 'Begin met uren schrijven',
    steps: {
      business: {
        title: 'Hoe heet je bedrijf?',
        description: 'Dit komt boven je facturen. Wat je nu leeg laat, vul je later aan.',
      },
      registration: {
        title: 'Je KvK en btw',
        description: 'Je vindt ze op je KvK-uittreksel en in Mijn Belastingdienst Zakelijk.',
      },
      payment: {
        title: 'Hoe word je betaald?',
        description: 'Je rekeningnummer komt op de factuur, met een QR-code om te betalen.',
      },
    },
  },
} as const;
