const KEY = "token";

export const tokenStorage = {
	read: async () => localStorage.getItem(KEY),
	write: async (token) => localStorage.setItem(KEY, token),
	clear: async () => localStorage.removeItem(KEY),
};
