export const settings = {
  placeholder: {
    title: 'Kies een onderdeel',
    message: 'Je bedrijfsgegevens, overzichten en instellingen openen hier.',
  },
  proBadge: 'Pro',
  profile: { title: 'Bedrijfsgegevens', missing: 'Vul in voor je eerste factuur' },
  vatOverview: { title: 'Btw-overzicht', subtitle: 'Per kwartaal, als PDF of Excel' },
  hoursCriterion: { title: 'Urencriterium', subtitle: 'Op weg naar 1.225 uur' },
  handover: { title: 'Voor je boekhouder', subtitle: 'Alles in één zipbestand' },
  backup: {
    title: 'Back-up',
    last: 'Laatste back-up: {{date}}',
    none: 'Nog geen back-up gemaakt',
  },
  logo: { title: 'Logo', subtitle: 'Je logo op elke factuur' },
  account: {
    title: 'Account en sync',
    subtitle: 'Telefoon en tablet gelijk',
    expired: 'Log opnieuw in',
  },
  pro: { title: 'Notuur Pro', subtitle: 'Logo en synchronisatie', active: 'Actief' },
  theme: { title: 'Thema', system: 'Systeem', light: 'Licht', dark: 'Donker' },
  dataTitle: 'Je gegevens',
  version: 'Notuur, versie {{version}}',
  privacy: {
    title: 'Privacy',
    subtitle: 'Waar je gegevens staan',
    device: {
      title: 'Op je eigen apparaat',
      message:
        'Zonder account stuurt Notuur je uren, klanten en facturen nergens heen. Je bepaalt zelf wat je deelt, en met wie. Staat de reservekopie van iCloud of Google aan, dan gaan je gegevens daarin mee.',
    },
    tracking: {
      title: 'Niemand kijkt mee',
      message:
        'Geen advertenties, geen statistieken en geen trackingpixels. Je gegevens worden niet door AI verwerkt.',
    },
    account: {
      title: 'Met een account',
      message:
        'De server van Notuur bewaart je e-mailadres en de status van je abonnement. Als je synchroniseert, staat daar ook een kopie van je administratie en je logo’s. De verbinding is versleuteld.',
    },
    payment: {
      title: 'Betalen voor Pro',
      message: 'Dat loopt via de App Store of Google Play. Notuur ziet je betaalgegevens niet.',
    },
    deletion: {
      title: 'Verwijderen kan altijd',
      message:
        'Met ‘Alle gegevens verwijderen’ maak je dit apparaat leeg. Bij ‘Account en sync’ verwijder je je account en alles op de server.',
    },
  },
  deleteData: {
    action: 'Alle gegevens verwijderen',
    title: 'Gegevens verwijderen',
    warningTitle: 'Dit kun je niet ongedaan maken',
    warning:
      'Je uren, klanten, facturen, bedrijfsgegevens, logo’s en PDF’s verdwijnen van dit apparaat.',
    backupTitle: 'Maak eerst een back-up',
    backupMessage: 'Je moet je facturen zeven jaar bewaren. {{lastBackupText}}.',
    accountTitle: 'Je account blijft bestaan',
    account:
      'Je wordt uitgelogd. Wat al is gesynchroniseerd, blijft op de server en op je andere apparaten staan.',
    accountAction: 'Ook je account verwijderen',
    subscription: 'Je Pro-abonnement loopt door. Opzeggen doe je in de App Store of Google Play.',
    confirmationWord: 'VERWIJDER',
    confirmationLabel: 'Typ VERWIJDER om te bevestigen',
    confirm: 'Alles verwijderen',
    failed: 'Niet alles kon worden verwijderd. Probeer het opnieuw.',
  },
} as const;
