import { useNavigation } from '@react-navigation/native';
import { Header } from '../../components/Header';

export function FormHeader({ title }: { title: string }) {
  const navigation = useNavigation();
  return (
    <Header title={title} leading="close" onLeadingPress={navigation.goBack} />
  );
}
