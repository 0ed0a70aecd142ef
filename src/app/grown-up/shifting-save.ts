export { ShiftingSave } from '../../helpers/shifting-save';
