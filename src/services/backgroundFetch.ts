export interface BackgroundFetchService {}
