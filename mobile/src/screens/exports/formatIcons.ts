import FileText from 'lucide-react-native/icons/file-text';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Sheet from 'lucide-react-native/icons/sheet';

export const FORMAT_ICONS = { pdf: FileText, excel: Sheet, zip: FolderArchive };
