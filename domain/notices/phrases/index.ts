import type { Language } from '../../language';
import { english, type Phrases } from './en';
import { korean } from './ko';

export const PHRASES: Record<Language, Phrases> = { en: english, ko: korean };
