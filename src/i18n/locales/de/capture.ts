import type { Translations } from '../../translations';
import type { capture as english } from '../en/capture';

export const capture: Translations<typeof english> = {
  'capture.title': 'Bewegung aufnehmen',
  'capture.subtitle': '{{name}} macht dich nach',
  'capture.blockName': 'Deine Bewegung',
  'capture.stage': '{{name}} auf der Bühne',
  'capture.camera': 'Kameravorschau',
  'capture.starting': 'Die Kamera startet',
  'capture.privacy': 'Kamerabilder bleiben auf diesem Gerät',
  'capture.framing.wholeBody': 'Ganz im Bild',
  'capture.framing.tooClose': 'Geh zurück',
  'capture.framing.tooFar': 'Komm näher',
  'capture.framing.nobody': 'Stell dich ins Bild',
  'capture.character.choose': 'Figur: {{name}}',
  'capture.character.title': 'Wer macht dich nach?',
  'capture.character.noRoles': 'Braucht ein Skelett mit Körperteilen',
  'capture.flip': 'Wechseln',
  'capture.flipCamera': 'Kamera wechseln',
  'capture.start': 'Aufnahme starten',
  'capture.stop': 'Aufnahme beenden',
  'capture.cancelCountdown': 'Countdown abbrechen',
  'capture.keep': 'Behalten',
  'capture.take': 'Deine Aufnahme',
  'capture.trim': 'Kürzen',
  'capture.hint.ready': 'Beginnt nach 3 Sekunden Countdown',
  'capture.hint.countdown': 'Geh in Position',
  'capture.hint.recording': 'Tippe zum Beenden',
  'capture.hint.review': 'Kürze Anfang und Ende mit den Reglern',
  'capture.interrupted': 'Wir haben deine Aufnahme gespeichert',
  'capture.limitReached': 'Länger kann diese Aufnahme nicht werden',
  'capture.nobodyRecorded':
    'Wir haben niemanden gesehen. Stell dich ins Bild und versuch es noch einmal.',
  'capture.discard.title': 'Aufnahme verwerfen?',
  'capture.discard.message': 'Deine aufgenommenen Bewegungen gehen verloren.',
  'capture.permission.title': 'Bobbin braucht die Kamera',
  'capture.permission.denied':
    'Deine Puppe sieht dir durch die Kamera zu, um dich nachzumachen. Die Kamerabilder bleiben auf diesem Gerät.',
  'capture.permission.blocked':
    'Erlaube Bobbin in den Einstellungen die Kamera, damit deine Puppe dich nachmachen kann. Die Kamerabilder bleiben auf diesem Gerät.',
  'capture.permission.allow': 'Kamera erlauben',
  'capture.noCamera.title': 'Keine Kamera gefunden',
  'capture.noCamera.message':
    'Zum Aufnehmen brauchst du eine Kamera. Du kannst deine Figur aber selbst in Pose bringen oder eine fertige Bewegung hinzufügen.',
  'capture.backToEditor': 'Zurück zum Editor',
  'capture.cameraFailed.title': 'Die Kamera reagiert nicht',
  'capture.cameraFailed.message':
    'Vielleicht nutzt sie eine andere App. Schließe diese App und versuch es noch einmal.',
  'capture.modelFailed.title': 'Die Erkennung startet nicht',
  'capture.modelFailed.message':
    'Schließe andere Apps oder gib Speicher frei und versuch es dann noch einmal.',
  'capture.noCharacter.title': 'Füge zuerst eine Figur hinzu',
  'capture.noCharacter.message':
    'In dieser Szene fehlt noch jemand, der dich nachmacht.',
  'capture.noCharacter.action': 'Puppe auswählen',
  'capture.noRoles.title': '{{name}} kann dich noch nicht nachmachen',
  'capture.noRoles.message':
    'Gib deiner Figur ein Skelett und lege fest, welche Knochen Arme und Beine sind.',
  'capture.noRoles.action': 'Skelett bearbeiten',
};
