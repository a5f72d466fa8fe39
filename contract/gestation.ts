// The range of `gestationDays` that the publisher and the gestation calculator accept.
export const MIN_GESTATION_DAYS = 270;
export const MAX_GESTATION_DAYS = 295;
