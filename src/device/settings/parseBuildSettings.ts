import { z } from 'zod';

const requiredText = z.string('is missing').trim().min(1, 'is missing');

const buildSettingsSchema = z.object({
  APP_ENVIRONMENT: z.enum(
    ['staging', 'production'],
    'must be staging or production',
  ),
  FIREBASE_API_KEY: requiredText,
  FIREBASE_APP_ID: requiredText,
  FIREBASE_PROJECT_ID: requiredText,
  SENTRY_DSN: requiredText.pipe(
    z
      .string()
      .regex(/^https:\/\/\w+@\S+\/\d+$/, 'must be https://<key>@<host>/<id>'),
  ),
  GOOGLE_MAPS_API_KEY: requiredText,
  OPERATOR_NAME: requiredText,
  OPERATOR_ADDRESS: requiredText,
  OPERATOR_EMAIL: requiredText.pipe(z.email('must be an e-mail address')),
});

/** Parses the variables of `.env.<environment>`. The error names each invalid one. */
export function parseBuildSettings(variables: unknown) {
  const { data, error } = buildSettingsSchema.safeParse(variables);
  if (error) {
    const problems = error.issues.map(
      issue => `${issue.path.join('.')} ${issue.message}`,
    );
    throw new Error(`Invalid build settings: ${problems.join('; ')}.`);
  }

  return {
    environment: data.APP_ENVIRONMENT,
    firebaseOptions: {
      apiKey: data.FIREBASE_API_KEY,
      appId: data.FIREBASE_APP_ID,
      projectId: data.FIREBASE_PROJECT_ID,
    },
    sentryDsn: data.SENTRY_DSN,
    appSettings: {
      operatorName: data.OPERATOR_NAME,
      operatorAddress: data.OPERATOR_ADDRESS,
      operatorEmail: data.OPERATOR_EMAIL,
    },
  };
}
