export const backup = {
  title: 'Back-up',
  fileName: 'Notuur back-up {{date}}.notuur',
  last: {
    label: 'Laatste back-up',
    none: 'Nog geen',
    noneCaption: 'Maak er een en bewaar hem buiten dit apparaat',
    today: 'Vandaag om {{time}}',
    daysAgo_one: 'Gisteren om {{time}}',
    daysAgo_other: '{{count}} dagen geleden',
  },
  contents: {
    title: 'Alles in één bestand',
    message: 'Je uren, klanten, facturen, bedrijfsgegevens en logo’s.',
  },
  storage: {
    title: 'Zeven jaar bewaren',
    message:
      'Dat moet van de Belastingdienst. Zet het bestand in je cloudopslag of op je computer.',
  },
  security: {
    title: 'Houd het bestand voor jezelf',
    message: 'Er zit geen wachtwoord op. Je inloggegevens en je Pro-abonnement staan er niet in.',
  },
  newDevice: {
    title: 'Ga verder waar je was',
    message: 'Kies het bestand dat eindigt op ‘.notuur’. Je ziet eerst wat erin staat.',
  },
  create: 'Back-up maken',
  creating: 'Back-up maken…',
  createFailed: {
    title: 'De back-up is niet gemaakt',
    tooLarge:
      'Je gegevens zijn samen groter dan 200 MB, het maximum voor een back-up. Bewaar je facturen en uren per jaar via ‘Voor je boekhouder’.',
    invalidData:
      'Een deel van je gegevens is beschadigd, waardoor je de back-up niet zou kunnen terugzetten. Bewaar je facturen en uren per jaar via ‘Voor je boekhouder’.',
    storage: 'Controleer of je apparaat genoeg vrije ruimte heeft en probeer het opnieuw.',
  },
  restore: 'Back-up terugzetten',
  validating: 'Back-up controleren…',
  restored: 'De back-up is teruggezet',
  restoreCancelled: 'Terugzetten gestopt. Er is niets veranderd.',
  summary: {
    title: 'Deze back-up terugzetten?',
    createdAt: 'Gemaakt op',
    business: 'Bedrijf',
    client: 'Klanten',
    entry: 'Urenregels',
    invoice: 'Facturen',
    concept: 'Concepten',
    logo: 'Logo’s',
    effect:
      'Wat in de back-up staat, wordt toegevoegd of overschreven. Er wordt niets verwijderd, en verstuurde facturen op dit apparaat blijven zoals ze zijn.',
    duplicateTitle_one: 'Een factuurnummer komt dubbel voor',
    duplicateTitle_other: '{{count}} factuurnummers komen dubbel voor',
    duplicateMessage:
      'Op dit apparaat staat al een andere factuur met nummer {{numbers}}. Beide blijven bewaard; overleg met je boekhouder welke je crediteert.',
    confirm: 'Terugzetten',
    restoring: 'Bezig met terugzetten…',
  },
  nothingChanged: 'Er is niets veranderd.',
  restoreFailed: {
    foreign: {
      title: 'Dit is geen back-up van Notuur',
      message: 'Kies een onbewerkt bestand waarvan de naam eindigt op ‘.notuur’.',
    },
    newerVersion: {
      title: 'Deze back-up komt uit een nieuwere versie',
      message: 'Werk Notuur bij en probeer het opnieuw.',
    },
    tooLarge: {
      title: 'Dit bestand is te groot',
      message: 'Een back-up van Notuur is hooguit 200 MB.',
    },
    truncated: {
      title: 'Deze back-up is niet compleet',
      message: 'Het einde van het bestand ontbreekt. Download of kopieer het opnieuw.',
    },
    damaged: {
      title: 'Deze back-up is beschadigd',
      message:
        'De inhoud is veranderd, bijvoorbeeld door opslaan in een ander programma. Probeer het originele bestand of een eerdere back-up.',
    },
    unreadable: {
      title: 'Het bestand kon niet worden geopend',
      message: 'Zet het eerst op dit apparaat en probeer het opnieuw.',
    },
    storage: {
      title: 'Terugzetten is niet gelukt',
      message: 'Controleer of je apparaat genoeg vrije ruimte heeft en probeer het opnieuw.',
    },
  },
} as const;
