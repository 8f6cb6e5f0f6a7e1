export { RootStack as default } from '@/components/navigation/RootStack';

/** A link into a report still has the report list below it. */
export const unstable_settings = { anchor: '(tabs)' };
