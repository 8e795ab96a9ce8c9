import { create } from "zustand";

/** The booking whose detail is open. What the list knew of it is shown while the rest loads. */
export const useOpenBookingStore = create(() => ({ id: null, known: undefined, step: null }));

export const openBooking = (booking, step = null) =>
	useOpenBookingStore.setState({ id: booking.id, known: booking, step });

export const openBookingById = (id, step = null) =>
	useOpenBookingStore.setState({ id, known: undefined, step });

export const showBookingStep = (step) => useOpenBookingStore.setState({ step });

export const closeBooking = () => openBookingById(null);
