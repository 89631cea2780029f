import type {Printing} from './types';

const FRAME_ID = 'print-frame';

export const printing: Printing = {
  sharePdf: ({html, name}) =>
    new Promise(resolve => {
      // The frame outlives the call, since some browsers print after `print()` has returned.
      document.getElementById(FRAME_ID)?.remove();
      const frame = document.createElement('iframe');
      frame.id = FRAME_ID;
      frame.title = name;
      frame.inert = true;
      frame.setAttribute('aria-hidden', 'true');
      frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
      frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
      frame.srcdoc = `${html}<style>@page{size:A4}</style>`;
      frame.onload = () => {
        frame.contentWindow?.print();
        resolve('shared');
      };
      document.body.append(frame);
    }),
};
