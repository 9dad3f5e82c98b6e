export const handover = {
  title: 'Voor je boekhouder',
  fileName: 'Administratie {{period}}.zip',
  pdfDirectory: 'Facturen',
  ublDirectory: 'E-facturen',
  period: 'Periode',
  wholeYear: 'Jaar',
  contents: 'Inhoud',
  overview: { title: 'Btw-overzicht', subtitle: 'Als PDF en Excel' },
  invoices: {
    title_zero: 'Geen facturen',
    title_one: '1 factuur',
    title_other: '{{count}} facturen',
    subtitle: 'Als PDF en e-factuur (UBL), met creditnota’s',
  },
  entries: {
    title_zero: 'Geen urenregels',
    title_one: '1 urenregel',
    title_other: '{{count}} urenregels',
    subtitle: 'Als Excel, met niet-declarabele uren',
  },
  empty: {
    title: 'Niets in deze periode',
    message: 'Er zijn geen verstuurde facturen of uren. Kies een ander jaar of kwartaal.',
  },
  create: 'Zipbestand delen',
  creating: 'Zipbestand maken…',
  failed: {
    title: 'Het zipbestand is niet gedeeld',
    message: 'Controleer of je apparaat genoeg vrije ruimte heeft en probeer het opnieuw.',
  },
  omissions: {
    title_one: 'Eén bestand ontbreekt',
    title_other: '{{count}} bestanden ontbreken',
    message: 'De rest zit in het zipbestand, met deze lijst erbij voor je boekhouder.',
    share: 'Toch delen',
    fileName: 'Ontbrekende bestanden.txt',
    fileIntroduction:
      'Deze bestanden konden niet worden gemaakt. De facturen tellen wel mee in het btw-overzicht.',
    missingUblFields_one: 'Geen e-factuur: op de factuur ontbreekt {{fields}}.',
    missingUblFields_other: 'Geen e-factuur: op de factuur ontbreken {{fields}}.',
    missingLogo: 'Geen PDF: het logo van deze factuur staat nog niet op dit apparaat.',
  },
} as const;
