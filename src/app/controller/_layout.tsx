export { ControllerLayout as default } from '@features/overview/ControllerLayout';
