import type { Language } from './languages.js';

export interface MailContent {
  subject: string;
  text: string;
}

interface MailMessages {
  /** For an Apple account that disclosed no name. */
  defaultDisplayName: string;
  resetCode(values: { code: string; ttlMinutes: number }): MailContent;
  deletionScheduled(values: { shopName: string; date: string }): MailContent;
  deletionCancelled(values: { shopName: string }): MailContent;
  shopDeleted(values: { shopName: string; retentionDays: number }): MailContent;
}

export const MAIL_MESSAGES: Record<Language, MailMessages> = {
  en: {
    defaultDisplayName: 'Apple user',
    resetCode: ({ code, ttlMinutes }) => ({
      subject: 'Your Relot code',
      text: `Enter this code in Relot to choose a new password:\n\n${code}\n\nIt works once, for ${ttlMinutes} minutes. If you didn’t ask for it, ignore this email: your password stays the same.`,
    }),
    deletionScheduled: ({ shopName, date }) => ({
      subject: 'Your shop will be deleted from Relot',
      text: `${shopName} will be deleted on ${date}, with its items, photos, sales, consignors and the accounts of its team.\n\nUntil then, an owner can export the records or cancel the deletion in Relot.`,
    }),
    deletionCancelled: ({ shopName }) => ({
      subject: 'Your shop stays on Relot',
      text: `The deletion of ${shopName} has been cancelled. Nothing was removed.`,
    }),
    shopDeleted: ({ shopName, retentionDays }) => ({
      subject: 'Your shop has been deleted from Relot',
      text: `${shopName} and the accounts of its team have been deleted. The last encrypted backup that holds them will be removed in ${retentionDays} days.`,
    }),
  },
  fr: {
    defaultDisplayName: 'Utilisateur Apple',
    resetCode: ({ code, ttlMinutes }) => ({
      subject: 'Votre code Relot',
      text: `Saisissez ce code dans Relot pour choisir un nouveau mot de passe\u00a0:\n\n${code}\n\nIl est valable une seule fois, pendant ${ttlMinutes} minutes. Si vous ne l’avez pas demandé, ignorez cet e-mail\u00a0: votre mot de passe reste inchangé.`,
    }),
    deletionScheduled: ({ shopName, date }) => ({
      subject: 'Votre boutique sera supprimée de Relot',
      text: `La boutique ${shopName} sera supprimée le ${date}, avec ses articles, ses photos, ses ventes, ses déposants et les comptes de son équipe.\n\nD’ici là, un propriétaire peut exporter les données ou annuler la suppression dans Relot.`,
    }),
    deletionCancelled: ({ shopName }) => ({
      subject: 'Votre boutique reste sur Relot',
      text: `La suppression de la boutique ${shopName} a été annulée. Rien n’a été effacé.`,
    }),
    shopDeleted: ({ shopName, retentionDays }) => ({
      subject: 'Votre boutique a été supprimée de Relot',
      text: `La boutique ${shopName} et les comptes de son équipe ont été supprimés. La dernière sauvegarde chiffrée qui les contient sera effacée dans ${retentionDays} jours.`,
    }),
  },
  de: {
    defaultDisplayName: 'Apple-Nutzer',
    resetCode: ({ code, ttlMinutes }) => ({
      subject: 'Ihr Relot-Code',
      text: `Geben Sie diesen Code in Relot ein, um ein neues Passwort zu wählen:\n\n${code}\n\nEr gilt einmal und für ${ttlMinutes} Minuten. Wenn Sie ihn nicht angefordert haben, ignorieren Sie diese E-Mail: Ihr Passwort bleibt unverändert.`,
    }),
    deletionScheduled: ({ shopName, date }) => ({
      subject: 'Ihr Laden wird aus Relot gelöscht',
      text: `${shopName} wird am ${date} gelöscht, mit allen Artikeln, Fotos, Verkäufen, Einlieferern und den Konten des Teams.\n\nBis dahin kann ein Inhaber in Relot die Daten exportieren oder die Löschung abbrechen.`,
    }),
    deletionCancelled: ({ shopName }) => ({
      subject: 'Ihr Laden bleibt bei Relot',
      text: `Die Löschung von ${shopName} wurde abgebrochen. Es wurde nichts entfernt.`,
    }),
    shopDeleted: ({ shopName, retentionDays }) => ({
      subject: 'Ihr Laden wurde aus Relot gelöscht',
      text: `${shopName} und die Konten des Teams wurden gelöscht. Die letzte verschlüsselte Sicherung, die sie enthält, wird in ${retentionDays} Tagen entfernt.`,
    }),
  },
};
