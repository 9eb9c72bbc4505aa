import axios from 'axios';
import { createStore } from 'zustand/vanilla';
import { DEFAULT_SWITCHES, type Switches } from '../server/controlProtocol';

/** The launcher sets the variable. A static build of the preview is served by its own server. */
export const SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL ?? location.origin;

/** Calls the dev server's control routes. */
export const controlClient = axios.create({ baseURL: `${SERVER_URL}/dev` });

export const switchStore = createStore(() => DEFAULT_SWITCHES);

export async function updateSwitches(changes: Partial<Switches>): Promise<void> {
  switchStore.setState((await controlClient.patch<Switches>('/switches', changes)).data);
}
