import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the value of createServices. */
export function useServices() {
  return useContext(ServicesContext);
}
