import type { Translations } from '../../translations';
import type { paywall as english } from '../en/paywall';

export const paywall: Translations<typeof english> = {
  'paywall.title': 'Groß raus mit Bobbin Pro',
  'paywall.benefit.puppets': 'Alle Filzpuppen',
  'paywall.benefit.music': 'Die ganze Musiksammlung',
  'paywall.benefit.resolution': 'Scharfe Exporte bis 4K',
  'paywall.benefit.watermark': 'Kein Wasserzeichen',
  'paywall.proItems':
    'Zum Exportieren dieses Projekts brauchst du Pro für {{names}}.',
  'paywall.plans': 'Abos',
  'paywall.plan.monthly': 'Monatlich',
  'paywall.plan.yearly': 'Jährlich',
  'paywall.period.monthly': 'pro Monat',
  'paywall.period.yearly': 'pro Jahr',
  'paywall.saving': 'Spare {{percent}} %',
  'paywall.monthlyPrice': '{{price}}/Monat',
  'paywall.trial': '1 Woche gratis',
  'paywall.startTrial': '1 Woche gratis testen',
  'paywall.subscribe': 'Abonnieren',
  'paywall.renewalAfterTrial':
    'Danach {{price}} {{period}}. Läuft, bis du kündigst.',
  'paywall.renewal': '{{price}} {{period}}. Läuft, bis du kündigst.',
  'paywall.loading': 'Preise werden geladen',
  'paywall.loadFailed': 'Preise konnten nicht geladen werden',
  'paywall.loadFailedDetail': 'Prüfe deine Verbindung.',
  'paywall.tryAgain': 'Erneut versuchen',
  'paywall.unavailable': 'Käufe sind nicht verfügbar',
  'paywall.unavailableDetail':
    'Diese Version von Bobbin ist mit keinem Store verbunden. Alles Kostenlose funktioniert weiter.',
  'paywall.restore': 'Wiederherstellen',
  'paywall.terms': 'AGB',
  'paywall.privacy': 'Datenschutz',
  'paywall.purchased': 'Willkommen bei Bobbin Pro',
  'paywall.restored': 'Bobbin Pro ist wiederhergestellt',
  'paywall.refused':
    'Der Store hat den Kauf abgelehnt. Dir wurde nichts berechnet.',
  'paywall.nothingToRestore':
    'Wir haben kein Abo zum Wiederherstellen gefunden.',
  'paywall.storeUnreachable':
    'Der Store ist nicht erreichbar. Bitte versuch es noch einmal.',
};
