export const german = {
  spent: 'bezahlt|gezahlt|ausgegeben|abgebucht|belastet|abgehoben|eingezogen',
  paying:
    '\\w*zahlung|\\w*umsatz|\\w*kauf|abbuchung|belastung|lastschrift|überweisung|überwiesen|gesendet|geschickt|\\w*abhebung|dauerauftrag|eingesetzt|transaktion',
  received: 'erhalten|bekommen|\\w*eingang|eingegangen|gutgeschrieben|gutschrift|hat (dir|ihnen)|gehalt',
  refunded: '(rück)?erstatt\\w+|zurückerstattet|rückzahlung|rückbuchung|zurückgebucht',
  failed:
    'abgelehnt|fehlgeschlagen|gesperrt|storniert|nicht (\\w+ )?(ausgeführt|möglich|erfolgreich|durchgeführt|genehmigt|gebucht|eingelöst)|konnten? .{0,50}nicht',
  negation: 'nicht|keine?',
  ahead:
    'wird|werden|fällig|morgen|erinnerung|geplant\\w*|demnächst|anstehend\\w*|bucht|zieht|steht .{0,40}an|voraussichtlich|\\w*abrechnung',
  asking: 'fordert|angefordert|bittet|anfrage|bestätigen?|freigeben|freigabe|gib .{0,60}frei|möchte|wartet',
  offer:
    'angebot|gutschein|prämie|bonus|gewinnen?|sichern?|bis zu|rabatt|empfiehl|sparen?|eröffnen?|geschenkt|schenken|erhältst|erhalte|hol|lade|\\w*kredit|aktion|gratis',
  recap: '(diese|letzte)[nmr]? (woche|monat)|insgesamt',
  code: '\\w*code|(sms|m|push)-?tan|\\w*passwort',
  advice: 'nicht (du|sie)|falls|wenn|niemals',
  asideBefore: 'kontostand|saldo|\\w*guthaben|verfügbar\\w*|\\w*limit|\\w*rahmen',
  asideAfter: 'verfügbar|übrig',
  filler: 'beträgt|ist|sind|jetzt|noch|heute|von|liegt|bei|betrag',
  label: 'händler|empfänger|absender|auftraggeber',
  at: 'beim?',
  to: 'an|zugunsten',
  from: 'von',
  by: 'durch|für|im',
  did: 'hat|haben',
  joiner: 'am|im|und|der|zum|zur',
  own: '(dein|ihr)\\w*|du|sie|wir|(giro)?konto|(kredit|debit)?karte|(mon|diens|donners|frei|sams|sonn)tag|mittwoch',
  article: 'der|dem|die|das|den',
};

export const dutch = {
  spent: 'betaald|afgeschreven|uitgegeven|gepind',
  paying: '\\w*betaling|aankoop|incasso|overgemaakt|afschrijving',
  received: 'ontvangen|bijgeschreven|bijschrijving|heeft je',
  refunded: 'terugbeta\\w+|teruggestort',
  failed: 'geweigerd|mislukt|niet gelukt|onvoldoende',
  negation: 'niet',
  ahead: 'wordt|worden|herinnering|gepland',
  asking: '\\w*verzoek|vraagt|bevestig\\w*',
  offer: 'korting|maak kans|ontvang',
  filler: 'nu',
  at: 'bij',
  to: 'aan|naar',
  from: 'van',
  by: 'door',
  did: 'heeft',
  own: 'je|jouw|uw|\\w*rekening',
};
