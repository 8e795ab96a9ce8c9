import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

const KEY = "token";

export const tokenStorage = {
	read: () => getItemAsync(KEY),
	write: (token) => setItemAsync(KEY, token),
	clear: () => deleteItemAsync(KEY),
};
