import { defineTexts } from './define';

export const accountTexts = defineTexts({
  en: {
    address: {
      recipient: 'Recipient',
      phone: 'Phone',
      province: 'Province',
      district: 'District',
      street: 'Street address',
      streetHint: 'Neighbourhood, street, building and door number',
      chooseProvince: 'Choose a province',
      findProvince: 'Find a province',
      noProvince: 'No province has that name. Check the spelling.',
    },
  },
  tr: {
    address: {
      recipient: 'Alıcı',
      phone: 'Telefon',
      province: 'İl',
      district: 'İlçe',
      street: 'Açık adres',
      streetHint: 'Mahalle, sokak, bina ve kapı numarası',
      chooseProvince: 'İl seçin',
      findProvince: 'İl ara',
      noProvince: 'Bu adda bir il yok. Yazımı kontrol edin.',
    },
  },
});
