export { default as AccountCard } from "./AccountCard";
export { default as CodeStep } from "./CodeStep";
export { default as EmailStep } from "./EmailStep";
export { default as HomeBar } from "./HomeBar";
export { default as Invites } from "./Invites";
export { default as SignOutButton } from "./SignOutButton";
