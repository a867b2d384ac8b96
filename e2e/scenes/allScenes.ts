import { historyScenes } from './historyScenes';
import { settingsScenes } from './settingsScenes';
import { todayScenes } from './todayScenes';

export const allScenes = Object.entries({ ...todayScenes, ...historyScenes, ...settingsScenes });
