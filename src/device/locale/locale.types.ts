export interface Locale {
  /** ISO 639-1 codes in the user's order of preference. */
  getPreferredLanguageCodes(): string[];
}
