import { defineScreen, type ScreenDefinition } from './defineScreen';

/** These exist only while someone is signed in. */
export const accountScreens: ScreenDefinition[] = [];

export const publicScreens: ScreenDefinition[] = [];
