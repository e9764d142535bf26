import { create } from 'zustand';

export type Section = 'rooms' | 'order' | 'bid';

const useSections = create<Record<string, Section>>(() => ({}));

/** The section that a project was last left on, until the app closes. */
export const useSection = (projectId: string): Section =>
  useSections((sections) => sections[projectId] ?? 'rooms');

export const showSection = (projectId: string, section: Section): void =>
  useSections.setState({ [projectId]: section });
