import { LIGHT_COLORS } from '../../brand/colors';
import { CODE_LIFETIME_MINUTES } from '../../domain/account';
import { renderTemplate } from './renderTemplate';

const SUBJECTS = {
  signIn: 'קוד הכניסה שלכם לשבילון',
  deletion: 'קוד למחיקת החשבון שלכם בשבילון',
};
const FOOTER = `הקוד תקף ל־${CODE_LIFETIME_MINUTES} דקות. לא ביקשתם אותו? אפשר להתעלם מההודעה.`;

export function renderCodeMail(purpose: keyof typeof SUBJECTS, code: string) {
  const subject = SUBJECTS[purpose];
  return {
    subject,
    text: `${subject}:\n\n${code}\n\n${FOOTER}`,
    html: renderTemplate('codeMail', { subject, code, footer: FOOTER, colors: LIGHT_COLORS }),
  };
}
