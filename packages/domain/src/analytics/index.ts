export * from "./analyticsRanges";
export * from "./analyticsReport";
export * from "./calendarDates";
export * from "./linkRanking";
export * from "./rates";
export * from "./trafficSources";
