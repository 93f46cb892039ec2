// Keys and envelopes are spelled out, so a change to the stored format fails the tests.

import AsyncStorage from '@react-native-async-storage/async-storage';

import type { CaseStudy } from '../storage/case-studies';
import type { Setup } from '../storage/setups';

export const STORAGE_FULL_MESSAGE = /^Could not save\. Free some storage/;

export async function storeValue(key: string, data: unknown): Promise<void> {
  await AsyncStorage.setItem(`corridor:${key}`, JSON.stringify({ version: 1, data }));
}

export async function storeSetups(...setups: Setup[]): Promise<void> {
  await Promise.all(setups.map((setup) => storeValue(`setups:${setup.id}`, setup)));
}

export async function storeCaseStudy(caseStudy: CaseStudy): Promise<void> {
  await storeValue(`caseStudies:${caseStudy.id}`, caseStudy);
}

async function readCollection<Value>(name: string): Promise<Value[]> {
  const keys = await AsyncStorage.getAllKeys();
  const entries = await AsyncStorage.multiGet(
    keys.filter((key) => key.startsWith(`corridor:${name}:`)),
  );
  return entries.map(([, json]) => JSON.parse(json ?? '').data);
}

export const readSetups = (): Promise<Setup[]> => readCollection('setups');
export const readCaseStudies = (): Promise<CaseStudy[]> => readCollection('caseStudies');

/** Makes the next write fail as it does when the device's storage is full. */
export function failNextWrite(): void {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
}
