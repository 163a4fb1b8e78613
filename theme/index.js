export * from "./categories";
export * from "./colors";
export * from "./context";
export * from "./tokens";
