// Moment's own locale files attach to its CommonJS build, which not every bundler loads.
export const spanishCalendar = {
  months: 'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre'.split(' '),
  monthsShort: 'ene feb mar abr may jun jul ago sep oct nov dic'.split(' '),
  weekdays: 'domingo lunes martes miércoles jueves viernes sábado'.split(' '),
  weekdaysShort: 'dom lun mar mié jue vie sáb'.split(' '),
};
