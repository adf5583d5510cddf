export { AccidentStepsScreen as default } from '@/components/sos/AccidentStepsScreen';
