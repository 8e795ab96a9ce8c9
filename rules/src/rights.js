export const ROLES = ["hostess", "manager", "owner"];
export const MANAGER_ROLES = ["manager", "owner"];

export const isManager = (role) => MANAGER_ROLES.includes(role);
