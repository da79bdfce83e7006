import type en from '../en/update';

export default {
  breakdown: {
    title: 'No se pudo mostrar esta pantalla',
    message:
      'El fallo es de la aplicación, y tus cambios guardados están a salvo. Si vuelve a pasar, guarda el registro y envíalo a quien administra tu servidor.',
    reload: 'Recargar la aplicación',
  },
} satisfies typeof en;
