export { AlertRulesScreen as default } from '@/components/alerts/AlertRulesScreen';
