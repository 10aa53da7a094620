export { changeSetting, useSettingsStore as useSettings } from '@/store/SettingsStore';
