export interface BiometricsService {}
