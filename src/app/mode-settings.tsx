export { ModeSettingsScreen as default } from '@/features/modeSettings/ModeSettingsScreen';
