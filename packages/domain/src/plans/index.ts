export * from "./applyPlanLimits";
export * from "./planLimits";
