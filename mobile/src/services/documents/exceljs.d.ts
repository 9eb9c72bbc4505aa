declare module 'exceljs/dist/exceljs.bare.min.js' {
  import * as exceljs from 'exceljs';
  export default exceljs;
}
