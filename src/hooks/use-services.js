import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** The app's only way to the device and the server: see docs/services.md. */
export const useServices = () => useContext(ServicesContext);
