export interface MapViewProps {}
