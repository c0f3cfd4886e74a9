export interface Localization {
  /** Returns the user's preferred locale as a BCP 47 tag. */
  getLocale(): string;
}
