export * from "./accountDeletion";
export * from "./credentials";
export * from "./signInCode";
export * from "./userSchema";
