import Constants from 'expo-constants';
import { type Ports, portsBeside } from '../addresses';

// The rest of the stack is wherever the app was loaded from, so the bundle holds no address.
const { hostname, port } = new URL(`http://${Constants.expoConfig?.hostUri ?? location.host}`);

export const stack = { host: hostname, ports: portsBeside(Number(port)) };

export const addressOf = (server: keyof Ports): string => `http://${stack.host}:${stack.ports[server]}`;
