import type { Translations } from '../../translations';
import type { account as english } from '../en/account';

export const account: Translations<typeof english> = {
  'signIn.title': 'Anmelden',
  'signIn.email.title': 'Nimm deine Puppen mit',
  'signIn.email.message':
    'Deine Projekte und Filme auf jedem Gerät. Wir mailen dir einen Code, ganz ohne Passwort.',
  'signIn.email.label': 'E-Mail',
  'signIn.email.placeholder': 'du@example.com',
  'signIn.email.submit': 'Code senden',
  'signIn.email.hasCode': 'Ich habe schon einen Code',
  'signIn.email.newAccount':
    'Neu hier? Damit legst du dein kostenloses Konto an.',
  'signIn.code.title': 'Schau in dein Postfach',
  'signIn.code.message':
    'Gib den {{digitCount}}-stelligen Code ein. Er ging an',
  'signIn.code.label': 'Bestätigungscode',
  'signIn.code.resend': 'Neuen Code senden',
  'signIn.code.resendIn': 'Neuer Code in {{time}}',
  'signIn.code.resent': 'Wir haben dir einen neuen Code geschickt.',
  'signIn.error.invalidEmail': 'Gib eine Adresse wie du@example.com ein.',
  'signIn.error.invalidCode': 'Der Code stimmt nicht. Prüfe ihn noch einmal.',
  'signIn.error.expiredCode':
    'Der Code ist abgelaufen. Fordere einen neuen an.',
  'signIn.error.waitMinutes_one': 'Zu viele Versuche. Warte eine Minute.',
  'signIn.error.waitMinutes_other':
    'Zu viele Versuche. Warte {{count}} Minuten.',
  'signIn.error.waitHours': 'Zu viele Versuche. Warte {{hourCount}} Stunden.',
  'signIn.unavailable.title': 'Konten sind nicht verfügbar',
  'signIn.unavailable.message':
    'Diese Version von Bobbin synchronisiert nicht. Deine Projekte und Filme bleiben auf diesem Gerät.',
  'account.error.unreachable':
    'Bobbin ist nicht erreichbar. Prüfe deine Verbindung.',
  'account.error.deviceFull':
    'Nicht genug Speicher. Schaffe zuerst etwas Platz.',
  'account.error.failed': 'Das hat nicht geklappt. Versuch es noch einmal.',
  'account.addWork.navigationTitle': 'Zum Konto hinzufügen',
  'account.addWork.title': 'Nimm deine Werke mit',
  'account.addWork.message':
    'Wähle, was mit {{email}} synchronisiert wird. Der Rest bleibt auf diesem Gerät.',
  'account.addWork.guest': 'Als Gast erstellt',
  'account.addWork.otherAccount': 'Aus einem anderen Konto',
  'account.addWork.copy': 'In dieses Konto kopieren',
  'account.addWork.projects': 'Projekt',
  'account.addWork.films': 'Film',
  'account.addWork.submit_one': '{{count}} hinzufügen',
  'account.addWork.submit_other': '{{count}} hinzufügen',
  'account.addWork.skip': 'Jetzt nicht',
  'account.signOut': 'Abmelden',
  'account.signOut.title': 'Abmelden?',
  'account.signOut.message':
    'Deine Projekte und Filme bleiben auf diesem Gerät, und du kannst sie weiter bearbeiten.',
  'account.signOut.removeMessage':
    'Was vollständig synchronisiert ist, wird von diesem Gerät entfernt und kommt bei der nächsten Anmeldung zurück. Alles andere bleibt.',
  'account.signOut.remove': 'Synchronisiertes vom Gerät entfernen',
  'account.delete': 'Konto löschen',
  'account.download.title': 'Zuerst alles herunterladen?',
  'account.download.message':
    'Manche Projekte oder Filme liegen vielleicht nur in deinem Konto. Lade sie herunter, um sie auf diesem Gerät zu behalten.',
  'account.download.confirm': 'Herunterladen',
  'account.download.progress': 'Wird geladen … {{percent}} %',
  'account.download.skip': 'Ohne Herunterladen fortfahren',
  'account.delete.title': 'Dein Konto löschen?',
  'account.delete.message':
    'Das löscht {{email}} und alles darin endgültig. Was auf diesem Gerät ist, bleibt erhalten. Ein Pro-Abo wird dadurch nicht gekündigt.',
  'account.delete.done': 'Dein Konto wurde gelöscht.',
};
