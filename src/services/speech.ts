export interface SpeechService {}
