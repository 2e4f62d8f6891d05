import { defineSecret, defineString } from 'firebase-functions/params';

export const smtpUrl = defineSecret('SMTP_URL');
export const signInCodeKey = defineSecret('SIGN_IN_CODE_KEY');
export const mailFrom = defineString('MAIL_FROM');
