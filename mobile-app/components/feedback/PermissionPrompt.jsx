import BellOff from 'lucide-react-native/icons/bell-off';
import CameraOff from 'lucide-react-native/icons/camera-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../context/DeviceProvider.jsx';
import { usePermission } from '../../hooks/usePermission.js';
import { Notice } from './Notice.jsx';

const ICONS = { camera: CameraOff, microphone: MicOff, location: MapPinOff, notifications: BellOff };

/** Stands in for a feature whose permission was refused, and leads to the system's settings. */
export function PermissionPrompt({ name }) {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const { isDenied } = usePermission(name);
  if (!isDenied) return null;
  return (
    <Notice
      tone="warning"
      icon={ICONS[name]}
      message={t(`common.permissionOff.${name}`)}
      actions={[{ label: t('common.openSystemSettings'), onPress: permissions.openSettings }]}
    />
  );
}
