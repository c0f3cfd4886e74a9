export interface Localization {
  /** Returns the user's preferred locale as a BCP 47 tag. */
  getLocale(): string;
  /** Returns undefined when the device has no such setting. */
  uses24HourClock(): boolean | undefined;
}
