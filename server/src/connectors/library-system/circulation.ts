export type CirculationDesk = Record<string, never>;
