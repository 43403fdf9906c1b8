import { useSelector } from 'react-redux';
import { selectRecords } from '../store/slices/recordsSlice';

const selectIsOrganizationOfOne = (state) =>
  selectRecords(state, 'member').filter((member) => member.active).length <= 1;

/** True while the member is the only active one. Screens then hide assignment and review. */
export const useIsOrganizationOfOne = () => useSelector(selectIsOrganizationOfOne);
