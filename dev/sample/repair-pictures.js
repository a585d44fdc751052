import { renderSvg } from '../acting/files.js';

const SHAPES_BY_NAME = {
  leakingTrap: `
    <rect width="800" height="600" fill="#C9B79C"/>
    <rect y="500" width="800" height="100" fill="#8A6F4D"/>
    <rect x="130" y="-80" width="400" height="160" rx="60" fill="#9CA3AF"/>
    <path d="M330 80V240a70 70 0 0 0 140 0V210a40 40 0 0 1 40-40H800" fill="none" stroke="#F3F4F6" stroke-width="54"/>
    <path d="M296 190h68M436 235h68" stroke="#6B7280" stroke-width="26"/>
    <path d="M400 350q36 56 0 62q-36-6 0-62" fill="#3B82F6"/>
    <path d="M300 450h200l-22 125H322z" fill="#DC2626"/>
    <ellipse cx="400" cy="450" rx="100" ry="20" fill="#60A5FA" stroke="#991B1B" stroke-width="8"/>`,
  dishwasher: `
    <rect width="800" height="600" fill="#E5E7EB"/>
    <rect x="130" y="40" width="540" height="520" rx="24" fill="#6B7280"/>
    <path d="M130 440q135-30 270 0t270 0V536q0 24-24 24H154q-24 0-24-24z" fill="#7FB3C8"/>
    <g fill="#F9FAFB" stroke="#D1D5DB" stroke-width="8">
      <circle cx="290" cy="270" r="95"/><circle cx="400" cy="270" r="95"/><circle cx="510" cy="270" r="95"/>
    </g>
    <path d="M165 300v80h470v-80zM260 300v80M355 300v80M445 300v80M540 300v80" fill="none" stroke="#1F2937" stroke-width="9"/>`,
  modelLabel: `
    <rect width="800" height="600" fill="#9CA3AF"/>
    <rect x="150" y="150" width="500" height="300" rx="16" fill="#F9FAFB"/>
    <g font-family="sans-serif" font-size="42" fill="#111827">
      <text x="190" y="225">Model DW-2450</text><text x="190" y="285">Serial 0418-7731</text>
    </g>
    <path d="M190 370h420" stroke="#111827" stroke-width="80" stroke-dasharray="6 5 14 7 4 9 10 4"/>`,
};

export const renderRepairPicture = (name) =>
  renderSvg(800, 600, SHAPES_BY_NAME[name]).jpeg().toBuffer();
