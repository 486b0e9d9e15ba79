/** Returns a drawn stand-in for a front-camera photo. */
export function createPortraitUri(seed: number): string {
  const hue = 200 + seed * 53
  return createSvgUri(
    "0 0 300 400",
    `<rect width="300" height="400" fill="hsl(${hue} 22% 80%)"/>
     <rect x="196" y="24" width="80" height="130" rx="4" fill="hsl(${hue} 30% 90%)"/>
     <path d="M10 400C10 300 80 272 150 272S290 300 290 400Z" fill="hsl(${hue} 20% 34%)"/>
     <path d="M122 220H178V278Q150 306 122 278Z" fill="hsl(${hue} 16% 50%)"/>
     <ellipse cx="150" cy="168" rx="62" ry="78" fill="hsl(${hue} 16% 58%)"/>
     <path d="M86 170C66 56 234 56 214 170C206 140 192 124 176 118C150 136 100 122 86 170Z" fill="hsl(${hue} 20% 26%)"/>`
  )
}

/** Returns a drawn stand-in for an Unsplash photo. */
export function createLandscapeUri(seed: number): string {
  const hue = seed * 47
  const ridges = [0, 1, 2, 3].map((layer) => {
    const peaks = [0, 1, 2, 3, 4, 5, 6].map(
      (index) =>
        `${index * 60},${400 + layer * 80 + Math.round(45 * Math.sin(seed + layer * 5 + index * 2.3))}`
    )
    return `<polygon points="0,780 ${peaks.join(" ")} 360,780" fill="hsl(${hue} 35% ${46 - layer * 11}%)"/>`
  })
  return createSvgUri(
    "0 0 360 780",
    `<linearGradient id="sky" x2="0" y2="0.6">
       <stop stop-color="hsl(${hue} 55% 45%)"/><stop offset="1" stop-color="hsl(${hue + 50} 85% 85%)"/>
     </linearGradient>
     <rect width="360" height="780" fill="url(#sky)"/>
     <circle cx="${80 + ((seed * 67) % 200)}" cy="290" r="42" fill="white" opacity="0.85"/>${ridges.join("")}`
  )
}

export function createSvgUri(viewBox: string, content: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`
  return `data:image/svg+xml;base64,${btoa(svg)}`
}
