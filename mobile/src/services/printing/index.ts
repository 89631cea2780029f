import {moveFile} from '@dr.pogodin/react-native-fs';
import {printToFileAsync} from 'expo-print';
import {exportPath} from '../files/exportPath';
import {sharing} from '../sharing';
import type {Printing} from './types';

const A4_IN_POINTS = {width: 595, height: 842};

export const printing: Printing = {
  async sharePdf({html, name}) {
    const {uri} = await printToFileAsync({html, ...A4_IN_POINTS});
    const fileName = `${name}.pdf`;
    const path = await exportPath(fileName);
    await moveFile(decodeURI(uri.replace('file://', '')), path);
    return sharing.file({uri: `file://${path}`, name: fileName, mimeType: 'application/pdf'});
  },
};
