export { createSettingsService, type ManagedSettings } from './settings-service';
