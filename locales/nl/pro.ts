export const pro = {
  title: 'Notuur Pro',
  hero: {
    offerTitle: 'Jouw logo, al je apparaten',
    offerMessage: 'Uren, facturen en het btw-overzicht blijven gratis en onbeperkt.',
    activeTitle: 'Je hebt Pro',
    throughStore: 'Je abonnement loopt via {{store}}.',
    throughAccount: 'Via je account. Hier betaal je niets extra.',
    periodEnd: 'Huidige periode tot {{date}}',
  },
  stores: { apple: 'de App Store', google: 'Google Play' },
  benefits: {
    logo: { title: 'Je logo op elke factuur', message: 'Herkenbaar voor je klanten' },
    sync: { title: 'Telefoon en tablet gelijk', message: 'Ook wat je offline invult' },
    copy: { title: 'Telefoon kwijt?', message: 'Log in en haal alles terug' },
  },
  setUp: { logo: 'Kies of wijzig je logo', sync: 'Houd je apparaten gelijk' },
  price: {
    label: 'Per maand',
    caption: 'Verlengt tot je opzegt',
    loading: 'Prijs ophalen',
  },
  purchase: {
    action: 'Neem Pro',
    renewAction: 'Neem Pro opnieuw',
    cancelled: 'Aankoop geannuleerd. Er is niets betaald.',
    failed: {
      title: 'De aankoop is niet gelukt',
      message: 'Controleer je verbinding en je betaalmethode, en probeer het opnieuw.',
    },
    unconfirmed: {
      title: 'Je aankoop is nog niet bevestigd',
      message: 'Betaal niet opnieuw. Kies over een paar minuten ‘Aankoop herstellen’.',
    },
  },
  pending: {
    title: 'Je betaling is in behandeling',
    message: 'Pro gaat aan zodra {{store}} de betaling bevestigt. Je kunt gewoon verder werken.',
    action: 'Opnieuw controleren',
  },
  lapsed: {
    title: 'Je Pro is verlopen',
    message:
      'Al je gegevens staan er nog. De synchronisatie is gestopt en nieuwe facturen krijgen geen logo.',
  },
  unreachable: {
    title: 'Geen verbinding met {{store}}',
    message: 'De prijs kon niet worden opgehaald. Controleer je internetverbinding.',
  },
  restore: {
    action: 'Aankoop herstellen',
    done: 'Je aankoop is hersteld',
    nothingFound: {
      title: 'Geen abonnement gevonden',
      message:
        'Bij het Apple- of Google-account van dit apparaat hoort geen lopend abonnement. Heb je op een ander apparaat betaald? Log dan in met je Notuur-account.',
    },
    failed: {
      title: 'Herstellen is niet gelukt',
      message: 'Controleer je internetverbinding en probeer het opnieuw.',
    },
    linkFailed: {
      title: 'Niet aan je account gekoppeld',
      message: 'Pro werkt op dit apparaat. {{cause}}',
    },
  },
  transfer: {
    title: 'Pro verplaatsen naar dit account?',
    message:
      'Dit abonnement hoort bij een ander Notuur-account. Na het verplaatsen stopt daar de synchronisatie. De gegevens van dat account blijven bestaan.',
    confirm: 'Verplaatsen',
  },
  signIn: 'Elders al betaald? Log in',
  otherPlatform:
    'Betaald op een ander apparaat? Log daar en hier in met hetzelfde e-mailadres, dan betaal je niet dubbel.',
  manage: 'Abonnement beheren',
  manageElsewhere: 'Opzeggen of wijzigen doe je in de App Store of Google Play, waar je Pro kocht.',
  terms: {
    apple:
      'Je betaalt via je Apple Account. Het abonnement wordt elke maand automatisch verlengd, tenzij je minstens 24 uur voor het einde van de periode opzegt in de App Store.',
    google:
      'Je betaalt via Google Play. Het abonnement wordt elke maand automatisch verlengd, totdat je opzegt bij Abonnementen in Google Play.',
    termsLink: 'Voorwaarden',
    privacyLink: 'Privacy',
  },
  viewPro: 'Bekijk Notuur Pro',
  logo: {
    title: 'Logo',
    locked: {
      title: 'Je logo op elke factuur',
      message: 'Met Notuur Pro staat je eigen logo bovenaan je facturen.',
      lapsedMessage:
        'Je Pro is verlopen, dus nieuwe facturen krijgen geen logo. Verstuurde facturen veranderen niet.',
    },
    noProfile: {
      title: 'Eerst je bedrijfsgegevens',
      message: 'Je logo hoort bij je bedrijf. Vul je gegevens in en kies daarna een logo.',
      action: 'Gegevens invullen',
    },
    documentTitle: 'Factuur',
    placeholder: 'Jouw logo',
    previewLabel: 'Voorbeeld van een factuur met je logo',
    emptyPreviewLabel: 'Voorbeeld van een factuur, nog zonder logo',
    format: {
      title: 'PNG of JPG',
      message: 'Een liggend logo op een witte of doorzichtige achtergrond staat het mooist.',
    },
    scope: {
      title: 'Voor nieuwe facturen',
      message: 'Facturen die je al hebt verstuurd, veranderen niet.',
    },
    downloading:
      'Je logo is op een ander apparaat gekozen en komt mee met de volgende synchronisatie.',
    choose: 'Kies een logo',
    replace: 'Kies een ander logo',
    remove: 'Logo verwijderen',
    removeTitle: 'Logo verwijderen?',
    removeMessage: 'Nieuwe facturen krijgen geen logo meer. Verstuurde facturen veranderen niet.',
    openSettings: 'Open Instellingen',
    permissionDenied: {
      title: 'Geen toegang tot je foto’s',
      message: 'Geef Notuur in Instellingen toegang tot Foto’s en kies daarna je logo.',
    },
    tooLarge: {
      title: 'Deze afbeelding is te groot',
      message:
        'Ook verkleind is het bestand groter dan {{megabytes}} MB. Kies een andere afbeelding.',
    },
    unreadable: {
      title: 'Deze afbeelding is niet opgeslagen',
      message: 'Probeer het opnieuw, of kies een andere PNG of JPG.',
    },
  },
} as const;
