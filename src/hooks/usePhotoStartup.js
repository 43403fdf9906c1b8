import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { deleteUnusedPhotos, recoverInterruptedPicker } from '../store/photoThunks';
import { showPhotoErrorToast } from './usePhotoPicker';

/** Once stored records are loaded, frees unused photos and reopens a form that lost its camera. */
export function usePhotoStartup() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isHistoryLoaded = useSelector((state) => state.sync.isHistoryLoaded);

  useEffect(() => {
    if (!isHistoryLoaded) return;
    // A file that cannot be deleted now is tried again at the next start.
    dispatch(deleteUnusedPhotos()).catch(() => {});
    dispatch(recoverInterruptedPicker()).then(
      (route) => route && navigation.navigate(route.name, route.params),
      showPhotoErrorToast,
    );
  }, [dispatch, navigation, isHistoryLoaded]);
}
